title: ساندويتش هوت دوج
aliases: [هوت دوج, هوت دوغ, هوت دوق, ساندوتش نقانق, Hot Dog]
about: نقانق بقرية محمّرة في خبز طري، فوقها بصل مشوّح.
course: main
serves: 4
minutes: {prep: 5, cook: 17}
picture: sandwich golden
steps:
- do: نشوّح البصل والفلفل الرومي في الزيت على نار متوسطة 8 دقائق ثم نرفعهما.
  add: [onion 1 (شرائح), bell-pepper 1 (شرائح), vegetable-oil 1 tbsp]
  timer: 8
  skill: [saute]
  cue: يلين البصل ويصفرّ.
- do: نشق الهوت دوج شقوقًا سطحية مائلة، ونحمّره في الزيت 6 دقائق ونحن نديره.
  add: [hot-dog 4 (بقري), vegetable-oil 1 tsp]
  timer: 6
  skill: [pan-fry]
  cue: تنفتح الشقوق ويسخن قلبه حتى يتصاعد بخاره.
- do: نشق الخبز من جانب واحد وندفئه في المقلاة دقيقة.
  add: [bread-roll 4 or gluten-free-bread 8]
  timer: 1
  skill: [toast]
  cue: يسخن ويبقى طريًا.
- do: نحشوه بالهوت دوج والبصل والفلفل والخيار المخلل، ونضيف الكاتشب والخردل. للأطفال الصغار نشق الهوت دوج بالطول ثم نقطعه صغيرًا كي لا يغصّوا به.
  add: [pickled-cucumber 2 optional (شرائح), ketchup 3 tbsp, mustard 1 tbsp optional]
