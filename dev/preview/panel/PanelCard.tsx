import type { ReactElement, ReactNode } from 'react';

interface PanelCardProps {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

export function PanelCard({ title, action, children }: PanelCardProps): ReactElement {
  return (
    <section className="card" aria-label={title}>
      <header>
        <h2>{title}</h2>
        {action}
      </header>
      {children}
    </section>
  );
}
