// A phone app carries its own code, so it opens offline as it is.
export {};
