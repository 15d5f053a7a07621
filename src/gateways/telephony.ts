export interface DeviceContact {
  id: string;
  name: string;
  /** `number` is the text as the address book stores it. */
  phoneNumbers: { label: string; number: string }[];
}

export interface ContactsGateway {
  listContacts(): Promise<DeviceContact[]>;
}

export interface TextMessage {
  recipients: string[];
  body: string;
}

export interface SmsGateway {
  /**
   * Resolves once the composer was requested, to false when the device has
   * none. Whether the member sends the message is unknown to the app.
   */
  openComposer(message: TextMessage): Promise<boolean>;
}

export interface DialerGateway {
  /** Resolves to false when the device has no dialer. */
  openDialer(phoneNumber: string): Promise<boolean>;
}
