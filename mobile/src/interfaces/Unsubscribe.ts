/** Ends a subscription or timer. Calling it again does nothing. */
export type Unsubscribe = () => void;
