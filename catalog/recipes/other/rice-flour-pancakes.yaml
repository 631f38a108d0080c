title: بان كيك دقيق الأرز
aliases: [بان كيك بدون غلوتين وبيض, بان كيك بدون جلوتين, بان كيك بدون بيض, بانكيك دقيق الرز, Gluten-Free Eggless Rice Flour Pancakes]
about: أقراص فطور طرية، نبقيها صغيرة ليسهل قلبها.
course: breakfast
labels: [kids]
serves: 4
minutes: {prep: 10, cook: 16, wait: 15}
picture: pancakes golden disc
steps:
- do: نخفق الزبادي والحليب والزيت والسكر والفانيليا، ثم نحرّك فيها دقيق الأرز والنشا وبذر الكتان والملح.
  add: [yogurt 150 g or coconut-yogurt or soy-yogurt, milk 170 ml or rice-milk, vegetable-oil 2 tbsp, sugar 2 tbsp, vanilla 1 tsp, rice-flour 160 g (ناعم), tapioca-starch 45 g or cornstarch, flaxseed 1 tbsp (مطحون), salt 0.25 tsp]
  skill: [mix-batter]
- do: نريح الخليط 15 دقيقة ليتشرّب الدقيق ويزول ملمسه الرملي.
  wait: 15
- do: نذرّ عليه البيكنج باودر والبيكربونات ونقلّبه جيدًا.
  add: [gluten-free-baking-powder 2 tsp, baking-soda 0.25 tsp]
- do: نمسح مقلاة غير لاصقة بالزيت على نار متوسطة، ونطهو فيها أقراصًا بعرض الكف على دفعات، دقيقتين لكل وجه.
  add: [vegetable-oil 2 tsp]
  timer: 2
  skill: [pan-fry]
  cue: ينطفئ لمعان الحافة قبل القلب، ويجف قلب القرص بعده.
- do: نأكلها ساخنة مع العسل.
  add: [honey 3 tbsp optional]
