import { voicePlaybackModule } from '@/entities/attachment';
import { fileModule } from '@/entities/file';
import { messageResultsModule } from '@/entities/message-results';
import { ColleagueScreen } from '@/pages/colleague';
import { AddMembersScreen, GroupDetailsScreen, RenameGroupScreen } from '@/pages/group-details';
import { ImageViewerScreen } from '@/pages/image-viewer';
import { MessageSearchScreen } from '@/pages/message-search';
import { SharedMediaScreen } from '@/pages/shared-media';
import { StarredScreen } from '@/pages/starred';
import type { Area } from './area';

export const mediaArea: Area = {
  screens: {
    AddMembers: AddMembersScreen,
    Colleague: ColleagueScreen,
    GroupDetails: GroupDetailsScreen,
    ImageViewer: ImageViewerScreen,
    MessageSearch: MessageSearchScreen,
    RenameGroup: RenameGroupScreen,
    SharedMedia: SharedMediaScreen,
    Starred: StarredScreen,
  },
  modules: [fileModule, voicePlaybackModule, messageResultsModule],
};
