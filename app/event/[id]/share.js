export default function ShareCardScreen() {
  return null;
}
