export interface CloudSettings {
  cloudConsentAt: string | null;
  cloudEnabled: boolean;
}

export const defaultCloudSettings: CloudSettings = { cloudConsentAt: null, cloudEnabled: false };
