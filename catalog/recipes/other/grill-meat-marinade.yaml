title: تتبيلة اللحم للشوي
aliases: [تتبيلة لحم, تتبيلة اللحمة, تتبيلة المشاوي, تتبيلة الريش, تتبيلة الستيك, Meat Marinade]
about: تتبيلة بماء البصل تكفي كيلوغرامًا من الريش أو الشرائح أو مكعبات الأسياخ.
course: sauce
serves: 5
minutes: {prep: 12}
picture: sauce brown
steps:
- do: نبشر البصل ونعصره في مصفاة ونأخذ ماءه وحده، لأن تفله يحترق على النار.
  add: [onion 2]
  skill: [grate]
- do: نخفقه مع زيت الزيتون ودبس الرمان والخل والثوم.
  add: [olive-oil 4 tbsp, pomegranate-molasses 1 tbsp, vinegar 1 tbsp, garlic 3 (مهروس)]
  skill: [whisk]
- do: نضيف السبع بهارات والفلفل الأسود وإكليل الجبل والملح.
  add: [seven-spice 2 tsp, black-pepper 1 tsp, dried-rosemary 1 tsp, salt 1.5 tsp]
- do: نقلّب فيها القطع ونتركها مغطاة في الثلاجة ليلة، ثم نصفيها قبل الشي ونرمي ما بقي من التتبيلة.
  skill: [marinate]
