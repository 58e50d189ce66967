import { render, screen } from "@testing-library/react-native";
import { Path } from "react-native-svg";

import { Logo } from "./Logo";

test("react-native-svg draws the egg and the three strands of the nest", () => {
  render(<Logo size={48} />);

  expect(screen.UNSAFE_getAllByType(Path)).toHaveLength(4);
});
