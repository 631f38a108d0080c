title: مج كيك بالشوكولاتة
aliases: [مج كيك, ماج كيك, كيكة الكوب, كيكة الميكروويف, Chocolate Mug Cake]
about: كيكة لشخص واحد بلا بيض، تُخلط في الكوب وتنضج في الميكروويف.
course: sweet
serves: 1
minutes: {prep: 4, cook: 1, wait: 2}
equipment: [ميكروويف, كوب خزفي سعته 350 مل بلا زخرفة معدنية]
picture: cake dark dome
steps:
- do: نقلّب الدقيق والسكر والكاكاو والبيكنج باودر والملح في الكوب بشوكة. لأكثر من شخص نقسم المقادير على أكواب بعددهم.
  add: [flour 4 tbsp or gluten-free-flour, sugar 2 tbsp, cocoa 1 tbsp, baking-powder 0.5 tsp or gluten-free-baking-powder, salt pinch]
- do: نضيف الحليب والزيت ونقلّب حتى لا يبقى جاف في القاع، ثم ننثر حبيبات الشوكولاتة.
  add: [milk 4 tbsp or rice-milk, vegetable-oil 1.5 tbsp, chocolate-chips 1 tbsp optional]
  skill: [mix-batter]
- do: نتأكد أن الخليط لا يتجاوز نصف الكوب، ونُدخل كل كوب وحده الميكروويف على أعلى قدرة دقيقة، ونزيد 10 ثوانٍ كل مرة إن بقي الوسط سائلًا.
  timer: 1
  cue: ترتفع الكيكة ويرتد سطحها عند لمسه بالملعقة.
- do: نتركها دقيقتين ليكتمل تماسكها، ونأكلها دافئة.
  wait: 2
