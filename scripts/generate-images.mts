import { writeBrandImages } from './images/writeBrandImages';
import { writeMarkerImages } from './images/writeMarkerImages';

await writeMarkerImages();
await writeBrandImages();
