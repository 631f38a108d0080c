title: صوص التارتار
aliases: [صوص تارتار, صلصة التارتار, صوص ترتار, تارتار صوص, Tartar Sauce]
about: صوص بارد بقطع المخلل والشبت، تخفف حموضته دسم السمك المقلي والروبيان.
course: sauce
serves: 6
minutes: {prep: 10, wait: 30}
picture: sauce cream
steps:
- do: نفرم الخيار المخلل والقبار والبصل فرمًا دقيقًا، ونضغطها في مصفاة حتى لا يرقّ الصوص بمائها.
  add: [pickled-cucumber 60 g, caper 1 tbsp optional, onion 0.25]
  skill: [chop]
- do: نقلّبها مع المايونيز وعصير الليمون والخردل والشبت والفلفل الأسود.
  add: [mayonnaise 180 g or vegan-mayonnaise, lemon-juice 1 tbsp, mustard 1 tsp optional, dill 1 tbsp or parsley (مفروم), black-pepper 0.25 tsp]
- do: نبرّده مغطى 30 دقيقة لتهدأ حدة البصل. يبقى في الثلاجة 4 أيام.
  wait: 30
