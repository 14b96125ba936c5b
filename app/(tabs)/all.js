export default function AllScreen() {
  return null;
}
