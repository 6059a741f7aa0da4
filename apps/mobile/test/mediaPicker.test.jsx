import { waitFor } from "@testing-library/react-native";
import { Button } from "#components/ui/Button";
import { useMediaPicker } from "#hooks/useMediaPicker";
import { buildAssets } from "./support/mediaServices";
import { pressText } from "./support/press";
import { renderWithApp } from "./support/render";

function PickButton() {
  const { pickMedia } = useMediaPicker();
  return <Button label="Pick" onPress={() => pickMedia({ limit: 2 })} />;
}

test("the picker's copies are deleted, including the one over the limit", async () => {
  const { services } = await renderWithApp(<PickButton />);
  const assets = buildAssets(3);
  services.picker.pickFromLibrary.mockResolvedValue(assets);
  await pressText("Pick");
  await waitFor(() =>
    expect(services.files.removeTemporary.mock.calls).toEqual(
      assets.map(({ uri }) => [uri]),
    ),
  );
});
