const NotificationEffects = () => null;

export default NotificationEffects;
