title: خبز الدوكة النوبي
aliases: [عيش الدوكة, سناسل, Nubian Doka Bread]
about: رقائق لينة من عجين سائل مختمر، تُبسط على صاج يسميه النوبيون الدوكة.
course: bread
serves: 6
minutes: {prep: 20, cook: 25, wait: 180}
equipment: [صاج أو مقلاة واسعة]
picture: pancakes cream
steps:
- do: نخفق الدقيق ودقيق الذرة الرفيعة والخميرة والملح بالماء الدافئ حتى يصير سائلًا بلا كتل.
  add: [flour 250 g, sorghum-flour 150 g, yeast 0.5 tsp, salt 1 tsp, water 650 ml]
  skill: [mix-batter]
- do: نغطيه 3 ساعات حتى تعلوه الفقاعات ويحمض قليلًا.
  wait: 180
  skill: [proof]
- do: نمسح الصاج الساخن بالزيت، ونصب مغرفة ونبسطها فورًا رقيقة بمكشطة، ونخبزها دقيقتين من وجه واحد.
  add: [vegetable-oil 2 tbsp]
  timer: 2
  skill: [thin-batter, griddle]
  cue: يجف وجهها وترتفع أطرافها.
- do: نرصّ الرقائق تحت فوطة لتبقى لينة.
