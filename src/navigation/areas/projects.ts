import { ProjectSync } from '@/components/projects/ProjectSync';
import type { RecordPreview } from '@/components/data/DataDetail';
import { AddPhotoScreen } from '@/screens/projects/AddPhotoScreen';
import { CastOnScreen } from '@/screens/projects/CastOnScreen';
import { EditProjectScreen } from '@/screens/projects/EditProjectScreen';
import { PhotoUploadsScreen } from '@/screens/projects/PhotoUploadsScreen';
import { ProjectDetailScreen } from '@/screens/projects/ProjectDetailScreen';
import { ProjectGalleryScreen } from '@/screens/projects/ProjectGalleryScreen';
import { ProjectPhotosScreen } from '@/screens/projects/ProjectPhotosScreen';
import { ProjectsScreen } from '@/screens/projects/ProjectsScreen';

import type { AppArea } from '../types';

export type ProjectsTabParams = undefined;

export type ProjectsParamList = {
  CastOn:
    | {
        patternId?: number;
        patternName?: string;
        craft?: 'knitting' | 'crochet' | 'other';
        queueEntryId?: number;
        /** The queue entry's notes, which the project keeps once the entry is removed. */
        notes?: string;
      }
    | undefined;
  ProjectDetail: { projectId: number; ownerUsername: string; preview?: RecordPreview };
  ProjectGallery: { patternId: number };
  ProjectPhotos: { projectId: number; ownerUsername?: string; photoId?: string };
  EditProject: { projectId: number };
  AddPhoto: { projectId: number };
  PhotoUploads: undefined;
};

export const projectsArea: AppArea = {
  tab: { name: 'Projects', component: ProjectsScreen },
  screens: {
    CastOn: { component: CastOnScreen },
    EditProject: { component: EditProjectScreen },
    ProjectDetail: { component: ProjectDetailScreen },
    ProjectGallery: { component: ProjectGalleryScreen },
    ProjectPhotos: { component: ProjectPhotosScreen },
    // The iOS back swipe would compete with the crop handles. In landscape the viewfinder would
    // be a narrow strip; the camera still takes a landscape photo when the phone is turned.
    AddPhoto: {
      component: AddPhotoScreen,
      options: { gestureEnabled: false, orientation: 'portrait_up' },
    },
    PhotoUploads: { component: PhotoUploadsScreen },
  },
  SignedInEffects: ProjectSync,
};
