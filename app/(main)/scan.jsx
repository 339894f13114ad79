export { ScanScreen as default } from '../../components/sharing/ScanScreen';
