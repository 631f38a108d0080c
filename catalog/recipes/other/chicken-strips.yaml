title: ستربس الدجاج
aliases: [استربس, استربس فراخ, تشيكن ستربس, أصابع الدجاج المقرمشة, تندر دجاج, Chicken Strips]
about: أصابع من صدور الدجاج بقشرة متموجة مقرمشة، بلا عظم.
course: main
labels: [kids]
serves: 4
minutes: {prep: 20, cook: 20, wait: 60}
picture: cutlet golden finger
steps:
- do: نقلّب الدجاج بالزبادي والخردل والثوم البودرة والملح، ونتركه في الثلاجة ساعة.
  add: [chicken-breast 600 g (أصابع بعرض الإبهام), yogurt 120 g or soy-yogurt, mustard 1 tbsp, garlic-powder 1 tsp, salt 0.75 tsp]
  wait: 60
  skill: [marinate]
- do: نخلط الدقيق والنشا والبابريكا والفلفل الأسود والملح.
  add: [flour 200 g or gluten-free-flour, cornstarch 50 g, paprika 2 tsp, black-pepper 0.5 tsp, salt 0.5 tsp]
- do: نغلّف الأصابع بالخليط، ونغمسها لحظة في الماء، ثم نعيدها إليه ونفركها برفق وننفضها.
  add: [water 300 ml (مثلج)]
  skill: [bread-coat]
- do: نقليها على دفعات في زيت غزير على 175 درجة 5 دقائق للدفعة، ونصفيها على شبك.
  add: [vegetable-oil]
  timer: 5
  skill: [deep-fry]
  cue: تصير ذهبية ويبلغ قلبها 74 درجة.
