title: ساندويتش بان مي بالدجاج
aliases: [بانه مي, ساندويتش فيتنامي, Banh Mi]
about: خبز فرنسي من أيام الاستعمار حشته سايغون بالمخلل والكزبرة.
course: main
serves: 4
minutes: {prep: 20, cook: 12, wait: 30}
picture: sandwich golden
steps:
- do: نتبل الدجاج بعشبة الليمون والثوم وصلصة السمك والعسل، ونتركه في الثلاجة.
  add: [chicken-thigh 500 g (بلا عظم), lemongrass 1 (مفرومة), garlic 3, fish-sauce 1.5 tbsp or soy-sauce, honey 1 tbsp]
  skill: [marinate]
- do: ننقع الجزر والفجل الأبيض في الخل والسكر والملح 30 دقيقة.
  add: [carrot 1 (عيدان), daikon 120 g (عيدان), rice-vinegar 5 tbsp, sugar 2 tbsp, salt 0.5 tsp]
  wait: 30
  skill: [quick-pickle]
- do: نقلي الدجاج في الزيت على نار متوسطة 6 دقائق لكل وجه ونقطعه.
  add: [vegetable-oil 1 tbsp]
  timer: 6
  skill: [pan-fry]
  cue: لا أثر للون الوردي.
- do: ندهن الخبز الفرنسي بالمايونيز، ونملؤه بالدجاج والخضار المصفاة والخيار والكزبرة الخضراء.
  add: [baguette 2 or gluten-free-bread 8, mayonnaise 3 tbsp optional, cucumber 1 (شرائح طولية), cilantro 0.5]
