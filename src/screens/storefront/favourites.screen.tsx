import {Screen} from '../../components/Screen';

export const FavouritesScreen = () => <Screen title="Favourites" />;
