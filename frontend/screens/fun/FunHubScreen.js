const FunHubScreen = () => null;

export default FunHubScreen;
