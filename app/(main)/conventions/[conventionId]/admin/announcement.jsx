import { AnnouncementForm } from '../../../../../components/chat/AnnouncementForm';

export default function AnnouncementScreen() {
  return <AnnouncementForm />;
}
