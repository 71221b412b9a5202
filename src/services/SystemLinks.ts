/** Opens other apps. Each method rejects when no app can handle the request. */
export interface SystemLinks {
  openAppSettings(): Promise<void>;
  openDialer(phoneNumber: string): Promise<void>;
  openMap(address: string): Promise<void>;
}
