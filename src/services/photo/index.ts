export { createPhotoService, type PhotoService } from './photoService';
