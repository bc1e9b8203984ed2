import { writeFormattedFile } from '../writeFormattedFile';
import { collectNotices } from './collectNotices';

void writeFormattedFile('content/notices.generated.json', JSON.stringify(collectNotices()));
