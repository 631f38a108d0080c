title: تشيكي الفول السوداني
aliases: [شيكي, Peanut Chikki]
about: ألواح مقرمشة بالجاجري، تشتهر بها بلدة لونافالا قرب مومباي.
course: sweet
serves: 8
minutes: {prep: 15, cook: 20, wait: 20}
equipment: [نشابة]
picture: sweet-bites brown square
steps:
- do: نحمّص الفول السوداني على نار متوسطة هادئة 10 دقائق، ثم نفرك قشره ونفلقه.
  add: [peanut 250 g]
  timer: 10
  skill: [toast]
  cue: يتشقق قشره.
- do: نذيب الجاجري مع الماء والسمن ونطبخه على نار هادئة 9 دقائق.
  add: [jaggery 200 g (مبشور), water 1 tbsp, ghee 2 tsp or coconut-oil]
  timer: 9
  skill: [sugar-stages]
  cue: تنكسر قطرته كالزجاج في الماء البارد.
- do: نطفئ النار ونخلط الفول السوداني، ونفرده فورًا بين طبقتين من ورق الزبدة دون لمسه، ونعلّم المربعات بالسكين.
  add: [baking-paper 2]
- do: نتركه 20 دقيقة ثم نكسره.
  wait: 20
