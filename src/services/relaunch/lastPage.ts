export const outwaitLastPage = (opening: Promise<unknown>): Promise<unknown> => opening;
