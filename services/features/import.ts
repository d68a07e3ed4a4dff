import type {AssetVerifier} from '@/services/assetVerifier';
import type {ImportDirectory} from '@/services/importDirectory';

export type ImportServices = {
  assetVerifier: AssetVerifier;
  importDirectory: ImportDirectory;
};
