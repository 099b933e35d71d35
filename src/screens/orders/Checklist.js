export const Checklist = () => null;
