import { useContext } from "react";
import { ServicesContext } from "#utils/services";

export function useServices() {
  return useContext(ServicesContext);
}
