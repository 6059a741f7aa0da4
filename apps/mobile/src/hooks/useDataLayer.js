import { useContext } from "react";
import { DataLayerContext } from "#utils/dataLayer";

export function useDataLayer() {
  return useContext(DataLayerContext);
}
