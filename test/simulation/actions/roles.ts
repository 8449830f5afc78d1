export const AGENTS = ['agent', 'supervisor'];
export const SUPERVISORS = ['supervisor'];
