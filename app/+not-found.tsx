import { NotFoundScreen } from '@/components/shell/MissingRecordScreen';

export default function NotFoundRoute() {
  return (
    <NotFoundScreen
      title="There’s nothing here"
      message="That link doesn’t lead anywhere in Dreamwick."
    />
  );
}
