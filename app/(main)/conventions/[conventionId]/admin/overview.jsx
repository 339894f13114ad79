export { OverviewScreen as default } from '../../../../../components/admin/OverviewScreen';
