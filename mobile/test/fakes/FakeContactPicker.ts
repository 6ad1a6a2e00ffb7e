import type { ContactPicker, PickedContact } from '../../src/interfaces/ScreenServices';

export class FakeContactPicker implements ContactPicker {
  isPermitted = true;
  /** Null is a driver who closes the picker. */
  pickedContact: PickedContact | null = { name: 'Priya Nair', phoneNumbers: ['(202) 555-0112'] };

  async pickContact(): Promise<PickedContact | null> {
    if (!this.isPermitted) throw new Error('contacts permission is not granted');
    return this.pickedContact;
  }
}
