import { MediaError } from '../ports/MediaStore';

const reasons = {
  foreign: 'The copy on the server was not encrypted by this app, so it was not opened.',
  misplaced: 'The copy on the server belongs to another entry or account, or has been altered.',
  damaged: 'The copy on the server is incomplete or has been altered.',
};

export const unreadable = (reason: keyof typeof reasons): MediaError =>
  new MediaError('unreadable', reasons[reason]);
