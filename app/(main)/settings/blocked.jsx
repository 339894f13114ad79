export { BlockedUsersScreen as default } from '../../../components/settings/BlockedUsersScreen';
