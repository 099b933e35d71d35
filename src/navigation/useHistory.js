/**
 * Gives the container's props for following links. A phone has no history to keep.
 * @template {object} Routes
 * @param {import('@react-navigation/native').NavigationContainerRefWithCurrent<Routes>} _navigation
 * @param {import('@react-navigation/native').LinkingOptions<Routes>} linking
 */
export const useHistory = (_navigation, linking) => ({ linking });
