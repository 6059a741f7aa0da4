import { useNavigation, useRoute } from "@react-navigation/native";

/** Whose wishlist is shown. It lives in the route, which the header's action and the pane share. */
export function useWishlistView() {
  const navigation = useNavigation();
  const { wishOwner = "me" } = useRoute().params ?? {};
  const selectOwner = (owner) => navigation.setParams({ wishOwner: owner });

  function openEditor(wish) {
    selectOwner("me");
    navigation.navigate("WishEditor", { wish });
  }

  return { owner: wishOwner, selectOwner, openEditor };
}
