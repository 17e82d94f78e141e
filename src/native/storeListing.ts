export interface StoreListing {
  /** The numeric Apple ID from App Store Connect, or null until the store record exists. */
  appStoreId: string | null;
  androidPackage: string;
}

export const STORE_LISTING: StoreListing = {
  appStoreId: null,
  androidPackage: 'app.saypile',
};
