title: شوفان بالزبادي
aliases: [شوفان منقوع, شوفان بارد, أوفرنايت أوتس, شوفان بالزبادي والفواكه, Overnight Oats]
about: فطور بلا طبخ، يُخلط مساءً ويؤكل من الثلاجة صباحًا.
course: breakfast
serves: 2
minutes: {prep: 7, wait: 360}
picture: porridge cream
steps:
- do: نخلط الشوفان والزبادي والحليب وبذور الشيا والعسل، ونقسم الخليط على برطمانين.
  add: [oat 90 g or gluten-free-oat, yogurt 170 g or coconut-yogurt, milk 180 ml or rice-milk, chia-seed 1 tbsp optional, honey 1 tbsp or date-molasses]
- do: نغلقهما ونتركهما في الثلاجة 6 ساعات على الأقل، ويبقيان فيها 3 أيام.
  wait: 360
  skill: [soak]
- do: نحرّكه عند الأكل، ونضع فوقه الموز والفراولة واللوز.
  add: [banana 1 (شرائح), strawberry 100 g, almond 20 g optional]
