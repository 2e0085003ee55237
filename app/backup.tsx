export { UploadScreen as default } from '@/components/account/UploadScreen';
