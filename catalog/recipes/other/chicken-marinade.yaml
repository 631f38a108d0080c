title: تتبيلة الدجاج
aliases: [تتبيلة فراخ, تتبيلة الدجاج المشوي, تتبيلة دجاج بالفرن, تتبيلة جاج, Chicken Marinade]
about: تتبيلة بالزبادي والليمون تكفي دجاجة واحدة أو كيلوغرامًا من القطع، للفرن أو الفحم.
course: sauce
labels: [classic]
serves: 4
minutes: {prep: 10}
picture: sauce orange
steps:
- do: نخفق الزبادي مع زيت الزيتون وعصير الليمون ومعجون الطماطم والثوم.
  add: [yogurt 120 g or coconut-yogurt, olive-oil 3 tbsp, lemon-juice 3 tbsp, tomato-paste 1 tbsp, garlic 5 (مهروس)]
  skill: [whisk]
- do: نضيف البابريكا والكزبرة والكمون والكركم والفلفل الأسود والملح، ونخلط حتى يتجانس اللون.
  add: [paprika 2 tsp, coriander 1 tsp, cumin 1 tsp, turmeric 0.5 tsp, black-pepper 0.5 tsp, salt 1.5 tsp]
- do: نغلّف بها القطع ونتركها مغطاة في الثلاجة ليلة، ثم نطهوها حتى يبلغ داخلها 74 درجة.
  skill: [marinate]
- do: نرمي ما لامس القطع النيئة من التتبيلة. أما ما لم يُستعمل فيبقى في الثلاجة 3 أيام.
