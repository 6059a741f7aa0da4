import { files } from "./files";
import { gallery } from "./gallery";
import { images } from "./images";
import { permissions } from "./permissions";
import { picker } from "./picker";

export const mediaServices = { files, gallery, images, permissions, picker };
