export interface DeviceLocale {
  /** ISO 639 codes, most preferred first. */
  languageCodes: string[];
  /** An ISO 3166-1 alpha-2 code. */
  region: string | null;
  currency: string | null;
  timeZone: string;
}
