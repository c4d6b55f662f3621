export function ReportButton(_props: {
  kind: 'user' | 'post' | 'comment' | 'message' | 'game' | 'court_photo';
  id: string;
}): null {
  return null;
}
