import { radius } from '../../constants/theme';
import { MediaImage } from '../media/MediaImage';
import { Avatar } from '../ui';

/** A round photo, or the initials of `name` if there is none. */
export function Portrait({
  photoKey,
  name,
  size,
}: {
  photoKey: string | null;
  name: string;
  size: number;
}) {
  const shape = { width: size, height: size, borderRadius: radius.pill };
  return photoKey ? (
    <MediaImage fileKey={photoKey} label={name} style={shape} />
  ) : (
    <Avatar name={name} size={size} />
  );
}
