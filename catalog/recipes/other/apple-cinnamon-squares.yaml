title: كيكة التفاح والقرفة بدقيق الأرز
aliases: [كيكة التفاح بالقرفة, كيكة تفاح بدون غلوتين وبيض, كيكة تفاح بدون جلوتين, Gluten-Free Eggless Apple Cake]
about: كيكة رطبة بقطع التفاح، وعلى وجهها قشرة رقيقة من السكر والقرفة.
course: sweet
serves: 9
minutes: {prep: 20, cook: 40, wait: 70}
equipment: [فرن, قالب مربع 20 سم]
picture: cake brown square
steps:
- do: نجمع هريس التفاح والماء وبذر الكتان والسكر والزيت والخل في وعاء، ونتركها 10 دقائق والفرن يسخن على 180 درجة.
  add: [applesauce 180 g, water 80 ml, flaxseed 2 tbsp (مطحون), sugar 120 g, vegetable-oil 80 ml, apple-vinegar 2 tsp]
  wait: 10
- do: ننخل عليها دقيق الأرز والنشا والبيكنج باودر والبيكربونات والقرفة والملح، ونحرّك حتى تتجانس، ثم نوزّع فيها التفاح.
  add: [rice-flour 170 g (ناعم), cornstarch 60 g, gluten-free-baking-powder 1.5 tsp, baking-soda 0.5 tsp, cinnamon 1.5 tsp, salt 0.25 tsp, apple 1 (مقشر ومقطع مكعبات صغيرة)]
  skill: [mix-batter]
- do: نمدّ الخليط في القالب على ورق زبدة، وننثر على وجهه السكر والقرفة.
  add: [baking-paper, sugar 1 tbsp, cinnamon 0.5 tsp]
- do: نخبز الكيكة على 180 درجة 40 دقيقة.
  timer: 40
  skill: [bake]
  cue: يجف السطح ويخرج العود نظيفًا من بين قطع التفاح.
- do: نصبر عليها ساعة في القالب، ثم نرفعها بالورق ونقطعها.
  wait: 60
