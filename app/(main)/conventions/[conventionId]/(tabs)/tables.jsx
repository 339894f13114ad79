import { TableBrowser } from '../../../../../components/tables/TableBrowser';

export default function TablesScreen() {
  return <TableBrowser />;
}
