title: صوص الخردل بالعسل
aliases: [هني ماسترد, صوص هاني ماسترد, صوص المستردة بالعسل, صلصة الخردل والعسل, صوص الموتارد بالعسل, Honey Mustard Sauce]
about: صوص حلو لاذع لأصابع الدجاج والسلطات. لا يُعطى لطفل دون السنة لأن فيه عسلًا.
course: sauce
serves: 6
minutes: {prep: 5}
picture: sauce yellow
steps:
- do: نحرّك العسل مع الخردل وعصير الليمون في وعاء صغير حتى يذوب فيهما.
  add: [honey 3 tbsp, mustard 3 tbsp, lemon-juice 2 tsp]
- do: نضيف المايونيز والبابريكا ونخفق حتى ينعم الصوص ويلمع.
  add: [mayonnaise 90 g or vegan-mayonnaise or greek-yogurt, paprika pinch]
  skill: [whisk]
- do: نقدمه كما هو للتغميس، أو نخففه بقليل من الماء للسلطة. يبقى في برطمان مغلق في الثلاجة 5 أيام.
