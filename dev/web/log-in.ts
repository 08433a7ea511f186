import type { Services } from '@/core/services';

export async function logIn(services: Services, { token }: { phrase: string; token: string }) {
  services.session.setState({ token });
}
