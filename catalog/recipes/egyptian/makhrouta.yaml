title: مخروطة صعيدية
aliases: [مخروطة باللبن, شعرية بلدي, Makhrouta]
about: خيوط عجين تُخرط بالسكين وتنضج على البخار، ثم تؤكل بالسمن والحليب في الصعيد.
course: breakfast
serves: 5
minutes: {prep: 45, cook: 25, wait: 60}
equipment: [مصفاة بخار, نشابة]
picture: noodles cream
steps:
- do: نعجن الدقيق والملح بالماء عجينًا يابسًا أملس، ونريحه مغطى 30 دقيقة.
  add: [flour 400 g, salt 0.5 tsp, water 190 ml]
  wait: 30
  skill: [knead]
- do: نفرده رقيقًا جدًا على الدقيق، ونطويه ونخرطه خيوطًا رفيعة وننفضها.
  add: [flour 40 g (للرش)]
  skill: [roll-dough, fresh-pasta]
- do: ننشر الخيوط على قماش 30 دقيقة لتجف قليلًا.
  wait: 30
- do: نقلّبها بالزيت ونضعها في المصفاة فوق ماء يغلي، ونغطيها 25 دقيقة ونفككها مرتين.
  add: [vegetable-oil 1 tbsp]
  timer: 25
  skill: [steam]
  cue: تلين ويذهب طعم العجين النيء.
- do: نقلّبها بالسمن والسكر، ونصب عليها الحليب الساخن في الأطباق.
  add: [ghee 3 tbsp or coconut-oil, sugar 5 tbsp, milk 3 cup or oat-milk]
