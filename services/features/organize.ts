import type {FileSharing} from '@/services/fileSharing';
import type {MailComposer} from '@/services/mailComposer';

export type OrganizeServices = {
  fileSharing: FileSharing;
  mailComposer: MailComposer;
};
