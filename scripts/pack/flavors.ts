import { DARK, LIGHT, type Flavor } from "@protomaps/basemaps";

/** The base map's colours. The stock dark flavour is too faint to drive by. */
export const FLAVORS: Record<"light" | "dark", Flavor> = {
  light: {
    ...LIGHT,
    background: "#B4D8F2",
    water: "#B4D8F2",
    earth: "#EEEDE8",
    park_b: "#C9E4C5",
    wood_b: "#C2DFBE",
    scrub_b: "#D3E6CD",
    roads_label_minor: "#6B6B70",
    roads_label_major: "#55555A",
    subplace_label: "#5F646D",
    subplace_label_halo: "#FFFFFF",
  },
  dark: {
    ...DARK,
    background: "#14233B",
    water: "#14233B",
    earth: "#22252B",
    minor_a: "#484D57",
    minor_b: "#3F444D",
    bridges_minor: "#484D57",
    link: "#5D6472",
    bridges_link: "#5D6472",
    major: "#5D6472",
    bridges_major: "#5D6472",
    highway: "#7B8496",
    bridges_highway: "#7B8496",
    roads_label_minor: "#A9B0BC",
    roads_label_major: "#CDD2DB",
    subplace_label: "#A9B0BC",
    city_label: "#E3E6EB",
  },
};
