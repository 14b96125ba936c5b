export default function PastScreen() {
  return null;
}
