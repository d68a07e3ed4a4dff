export {AlbumsScreen as default} from '@/components/albums/AlbumsScreen';
